import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Photo } from '@/components/Photo';
import { PhotoViewer } from '@/components/PhotoViewer';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { IdentificationProgress } from '@/screens/identify/IdentificationProgress';
import type { PreparedPhoto } from '@/services/photos/preparePhoto';
import { radius, spacing } from '@/theme';
import type { Draft } from './useDraft';

const PHOTO_CAPTION = 'Your photo';

interface StepLayoutProps extends PropsWithChildren {
  draft: Draft;
  photo: PreparedPhoto;
  scrollProps?: ComponentProps<typeof ScreenScrollView>;
  footer?: ReactNode;
}

/** The frame of the steps after the crop, which keeps the user's photo at hand to compare. */
export function StepLayout({ draft, photo, scrollProps, footer, children }: StepLayoutProps) {
  const navigation = useNavigation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = { fileUri: photo.image.uri };
  return (
    <Screen>
      <NavigationBar
        title={draft.isHelperSkipped ? 'New spotting' : 'Identify'}
        onLeadingPress={draft.goBack}
        trailing={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}
      />
      {!draft.isHelperSkipped && (
        <View style={styles.progress}>
          <IdentificationProgress identification={draft.identification} />
        </View>
      )}
      <ScreenScrollView
        {...scrollProps}
        contentContainerStyle={footer !== undefined && styles.aboveFooter}>
        <Touchable aria-label={`${PHOTO_CAPTION}. Enlarge`} onPress={() => setIsViewerOpen(true)}>
          <Photo source={source} style={styles.photo}>
            <Badge tone="overlay" label={PHOTO_CAPTION} />
          </Photo>
        </Touchable>
        {children}
      </ScreenScrollView>
      {footer}
      <PhotoViewer
        photo={isViewerOpen ? { source, caption: PHOTO_CAPTION } : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The footer already clears the home indicator, and a keyboard leaves little height.
  aboveFooter: { paddingBottom: spacing.lg },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  photo: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    aspectRatio: 2,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
});
