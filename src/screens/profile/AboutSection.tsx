import ExternalLink from 'lucide-react-native/icons/external-link';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useOpenPublicPage } from '@/hooks/useOpenPublicPage';

const PAGES = [
  { page: 'support', label: 'Support', icon: LifeBuoy },
  { page: 'rules', label: 'Community rules', icon: Handshake },
  { page: 'privacy', label: 'Privacy', icon: Shield },
] as const;

export function AboutSection() {
  const openPublicPage = useOpenPublicPage();
  return (
    <ListGroup title="About">
      {PAGES.map(({ page, label, icon }) => (
        <ListRow
          key={page}
          role="link"
          icon={icon}
          label={label}
          trailing={<Icon icon={ExternalLink} size={16} color="textSecondary" />}
          onPress={() => openPublicPage(page)}
        />
      ))}
    </ListGroup>
  );
}
