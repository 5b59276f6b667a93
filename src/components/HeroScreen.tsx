import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, MIN_TARGET_SIZE, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { Scrim } from './Scrim';

/** Applies to the part of the photo below the status bar. */
const HERO_ASPECT_RATIO = 4 / 3;

interface HeroScreenProps extends PropsWithChildren {
  /** Shown in a navigation bar once the photo has scrolled away. */
  title: string;
  renderHero(height: number): ReactNode;
  action?: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;
  /** Fixed below the content. Without it, the content's end clears the home indicator. */
  footer?: ReactNode;
}

/** A scrolling page that starts with a photo under the status bar. */
export function HeroScreen({ title, renderHero, action, footer, children }: HeroScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const heroHeight = useWindowDimensions().width / HERO_ASPECT_RATIO + top;
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  return (
    <Screen isEdgeToEdge>
      {isHeroVisible ? (
        <View style={[styles.bar, styles.overlayBar, { paddingTop: top + spacing.sm }]}>
          <LightStatusBar />
          <Scrim edge="top" height={top + spacing.xxl} />
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="overlay"
            onPress={navigation.goBack}
          />
          {action && <IconButton {...action} variant="overlay" />}
        </View>
      ) : (
        <View style={[styles.bar, styles.solidBar, { paddingTop: top }]}>
          <NavigationBar title={title} trailing={action && <IconButton {...action} />} />
        </View>
      )}
      <ScrollView
        // It would otherwise take the first tap in a modal among its children to close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={!footer && { paddingBottom: bottom }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsHeroVisible(contentOffset.y < heroHeight - top - MIN_TARGET_SIZE)
        }>
        {renderHero(heroHeight)}
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
    overlayBar: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    solidBar: { backgroundColor: colors.surface, borderColor: colors.border, borderBottomWidth: 1 },
  })
);
