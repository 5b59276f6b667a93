import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signInImage } from '@/assets/illustrations';
import { Photo } from '@/components/Photo';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { createStylesHook, radius, spacing } from '@/theme';

const SCRIM_HEIGHT = 200;

interface SignInHeroProps {
  tagline: string;
}

/** Takes the height that the form leaves, so it shrinks when the keyboard opens. */
export function SignInHero({ tagline }: SignInHeroProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Photo source={{ asset: signInImage }} style={[styles.hero, { paddingTop: top + spacing.lg }]}>
      <Scrim edge="bottom" height={SCRIM_HEIGHT} />
      <Text
        role="heading"
        variant="serifLarge"
        color="onOverlay"
        maxFontSizeMultiplier={1.2}
        style={styles.name}>
        Skyfolio
      </Text>
      <Text color="onOverlay" maxFontSizeMultiplier={1.2} style={styles.tagline}>
        {tagline}
      </Text>
    </Photo>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    hero: {
      flexGrow: 1,
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.xl,
      paddingBottom: radius.sheet + spacing.xl,
      backgroundColor: colors.night,
    },
    name: { fontSize: 48, lineHeight: 54 },
    tagline: { fontSize: 17, lineHeight: 24 },
  })
);
