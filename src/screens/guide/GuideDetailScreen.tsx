import Camera from 'lucide-react-native/icons/camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyFeatureList } from '@/components/guide/KeyFeatureList';
import { IconButton } from '@/components/IconButton';
import { LightStatusBar } from '@/components/LightStatusBar';
import { Markdown } from '@/components/Markdown';
import { NavigationBar } from '@/components/NavigationBar';
import { BottomBar, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGuide } from '@/hooks/useGuide';
import type { RootScreenProps } from '@/navigation/types';
import { useRequireSignIn } from '@/navigation/useRequireSignIn';
import { createStylesHook, MIN_TARGET_SIZE, spacing } from '@/theme';
import { SimilarTypes } from './SimilarTypes';
import { TypeGallery } from './TypeGallery';
import { TypeHeading } from './TypeHeading';

/** The illustrations' own ratio, which applies to the part of the gallery below the status bar. */
const GALLERY_ASPECT_RATIO = 4 / 3;

export function GuideDetailScreen({ navigation, route }: RootScreenProps<'GuideDetail'>) {
  const styles = useStyles();
  const type = useGuide().types.find(({ id }) => id === route.params.typeId);
  const requireSignIn = useRequireSignIn();
  const { top } = useSafeAreaInsets();
  const galleryHeight = useWindowDimensions().width / GALLERY_ASPECT_RATIO + top;
  const [isGalleryVisible, setIsGalleryVisible] = useState(true);

  if (!type) {
    return (
      <Screen>
        <NavigationBar title="Guide" />
        <EmptyState
          icon={SearchX}
          title="Not in the guide"
          message="This link leads to a formation that we don't have."
          action={{
            label: 'Browse the guide',
            onPress: () => navigation.popTo('Main', { screen: 'Guide' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen isEdgeToEdge>
      {isGalleryVisible && <LightStatusBar />}
      {isGalleryVisible ? (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="overlay"
          onPress={navigation.goBack}
          style={[styles.backButton, { top: top + spacing.sm }]}
        />
      ) : (
        <View style={[styles.navigationBar, { paddingTop: top }]}>
          <NavigationBar title={type.name} />
        </View>
      )}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsGalleryVisible(contentOffset.y < galleryHeight - top - MIN_TARGET_SIZE)
        }>
        <TypeGallery type={type} height={galleryHeight} />
        <View style={styles.article}>
          <TypeHeading type={type} />
          {type.safetyNote && (
            <Banner tone="warning" icon={ShieldAlert} message={type.safetyNote} />
          )}
          <View style={styles.section}>
            <Text role="heading" variant="section">
              Key features
            </Text>
            <KeyFeatureList features={type.keyFeatures} />
          </View>
          <Markdown>{type.bodyText}</Markdown>
          <SimilarTypes type={type} />
        </View>
      </ScrollView>
      <BottomBar>
        <Button
          label="Spot this"
          icon={Camera}
          onPress={() => requireSignIn(() => navigation.navigate('Spot', { typeId: type.id }))}
        />
      </BottomBar>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    backButton: { position: 'absolute', left: spacing.lg, zIndex: 1 },
    navigationBar: {
      position: 'absolute',
      top: 0,
      right: 0,
      left: 0,
      zIndex: 1,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderBottomWidth: 1,
    },
    article: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
    section: { gap: spacing.sm },
  })
);
