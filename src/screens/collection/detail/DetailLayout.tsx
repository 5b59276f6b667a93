import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { HeroScreen } from '@/components/HeroScreen';
import { Photo } from '@/components/Photo';
import { PhotoViewer, type ViewerPhoto } from '@/components/PhotoViewer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormationType } from '@/hooks/useGuide';
import type { SpottingInput } from '@/services/api/types';
import { spacing } from '@/theme';
import { formatTakenAt } from '@/utils/takenAt';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { STATE_BADGES, type SpottingState } from '../stateBadges';
import { formatPlace } from './detailTexts';

interface DetailLayoutProps extends PropsWithChildren {
  spotting: SpottingInput;
  state: SpottingState;
  photo: Omit<ViewerPhoto, 'caption'>;
  actions: MenuAction[];
}

export function DetailLayout({ spotting, state, photo, actions, children }: DetailLayoutProps) {
  const { name } = useFormationType(spotting.typeId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const badge = STATE_BADGES[state];
  const timeText = formatTakenAt(spotting.takenAt);
  return (
    <HeroScreen
      title={name}
      action={{ icon: Ellipsis, label: 'Spotting actions', onPress: () => setIsMenuOpen(true) }}
      renderHero={height => (
        <Touchable
          aria-label={`Your photo of ${name}. Enlarge`}
          onPress={() => setIsViewerOpen(true)}>
          <Photo {...photo} style={{ height }} />
        </Touchable>
      )}>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <Text
              role="heading"
              variant="serifLarge"
              maxFontSizeMultiplier={1.3}
              style={styles.title}>
              {name}
            </Text>
            <Badge {...badge} tone={badge.tone === 'overlay' ? 'neutral' : badge.tone} />
          </View>
          <Text variant="caption" color="textSecondary">
            {timeText} · {formatPlace(spotting)}
          </Text>
          {spotting.note && <Text style={styles.note}>{spotting.note}</Text>}
        </View>
        {children}
      </View>
      <PhotoViewer
        photo={isViewerOpen ? { ...photo, caption: `${name}, ${timeText}` } : null}
        onClose={() => setIsViewerOpen(false)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title="Spotting actions"
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  summary: { gap: spacing.xs, marginBottom: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginBottom: spacing.xs,
  },
  title: { flexShrink: 1 },
  note: { marginTop: spacing.xs },
});
