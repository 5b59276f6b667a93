import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { useProfile } from '@/hooks/useProfile';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { NotificationSection } from './NotificationSection';
import { PreferenceSection } from './PreferenceSection';
import { ProfileSummary } from './ProfileSummary';
import { SocietySection } from './SocietySection';

export function ProfileScreen() {
  const profile = useProfile();
  if (!profile) {
    return null;
  }
  return (
    <Screen>
      <NavigationBar title="Profile" />
      <OfflineBanner />
      <ScreenScrollView>
        <ProfileSummary profile={profile} />
        <SocietySection profile={profile} />
        <NotificationSection profile={profile} />
        <PreferenceSection profile={profile} />
        <AboutSection />
        <AccountSection profile={profile} />
      </ScreenScrollView>
    </Screen>
  );
}
