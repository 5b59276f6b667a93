import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getIllustration } from '@/assets/illustrations';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { FLOATING_CARD_OFFSET } from '@/components/ToastHost';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormationType } from '@/hooks/useGuide';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/hooks/useProfile';
import type { Outcome } from '@/services/api/types';
import { createStylesHook, radius, spacing } from '@/theme';
import { PhotoReuseOffer } from './PhotoReuseOffer';
import { StarBurst } from './StarBurst';

const CELEBRATION_DURATION_MS = 7000;

interface CelebrationProps {
  outcome: Outcome;
  /** Every confirmation that this card stands for, `outcome` included. */
  confirmations: Outcome[];
  onClose(): void;
}

/** A card above the current screen. It closes by itself unless it asks a question. */
export function Celebration({ outcome, confirmations, onClose }: CelebrationProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const bottomOffset = bottom + FLOATING_CARD_OFFSET;
  const isLargeText = useIsLargeText();
  const profile = useProfile();
  const { name } = useFormationType(outcome.typeId);
  const headline = outcome.isFirstOfType ? 'New in your collection' : 'The community agrees';
  const starCount = confirmations.reduce((sum, { starsAwarded }) => sum + starsAwarded, 0);
  const newTypeIds = confirmations.filter(item => item.isFirstOfType).map(item => item.typeId);
  const isFirstConfirmation =
    outcome.isFirstOfType && profile?.collectedTypeIds.every(id => newTypeIds.includes(id));
  const offersPhotoReuse = isFirstConfirmation && !profile?.allowsPhotoReuse;

  useAnnouncement(`${headline}: ${name}`);
  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    if (!offersPhotoReuse) {
      const timer = setTimeout(() => handleTimeout(), CELEBRATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [offersPhotoReuse]);

  function openSpotting(): void {
    onClose();
    navigation.navigate('SpottingDetail', { spottingId: outcome.spottingId });
  }

  return (
    <Animated.View
      aria-live="polite"
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.card, { bottom: bottomOffset, maxHeight: height - top - bottomOffset }]}>
      <View style={styles.summary}>
        <Touchable onPress={openSpotting} style={styles.link}>
          {!isLargeText && (
            <View>
              <Photo
                source={
                  outcome.thumbUrl
                    ? { url: outcome.thumbUrl }
                    : { asset: getIllustration(outcome.typeId).thumb }
                }
                style={styles.photo}
              />
              <StarBurst starCount={outcome.isFirstOfType ? 12 : 5} />
            </View>
          )}
          <View style={styles.texts}>
            <Text variant="captionStrong" color="success">
              {headline}
            </Text>
            <Text variant="serifSmall">
              {confirmations.length > 1 ? `${name} and ${confirmations.length - 1} more` : name}
            </Text>
            <Badge tone="star" icon={Star} label={`+${starCount}`} />
          </View>
        </Touchable>
        <IconButton icon={X} label="Close celebration" onPress={onClose} />
      </View>
      {offersPhotoReuse && profile && <PhotoReuseOffer profile={profile} onDecline={onClose} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      position: 'absolute',
      right: spacing.lg,
      left: spacing.lg,
      gap: spacing.md,
      padding: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.starFill,
      borderRadius: radius.sheet,
      borderWidth: 1,
      boxShadow: '0 10px 32px rgba(2, 6, 23, 0.35)',
    },
    summary: { flexDirection: 'row', alignItems: 'flex-start' },
    link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    photo: { width: 76, height: 76, borderRadius: radius.card },
    texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  })
);
