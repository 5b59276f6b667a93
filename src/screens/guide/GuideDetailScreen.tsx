import Camera from 'lucide-react-native/icons/camera';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyFeatureList } from '@/components/guide/KeyFeatureList';
import { HeroScreen } from '@/components/HeroScreen';
import { Markdown } from '@/components/Markdown';
import { NavigationBar } from '@/components/NavigationBar';
import { BottomBar, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGuide } from '@/hooks/useGuide';
import type { RootScreenProps } from '@/navigation/types';
import { useRequireSignIn } from '@/navigation/useRequireSignIn';
import { spacing } from '@/theme';
import { SimilarTypes } from './SimilarTypes';
import { TypeGallery } from './TypeGallery';
import { TypeHeading } from './TypeHeading';

export function GuideDetailScreen({ navigation, route }: RootScreenProps<'GuideDetail'>) {
  const type = useGuide().types.find(({ id }) => id === route.params.typeId);
  const requireSignIn = useRequireSignIn();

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

  // A link changes `typeId` in place. The key resets the scroll offset and the gallery.
  return (
    <HeroScreen
      key={type.id}
      title={type.name}
      renderHero={height => <TypeGallery type={type} height={height} />}
      footer={
        <BottomBar>
          <Button
            label="Spot this"
            icon={Camera}
            onPress={() => requireSignIn(() => navigation.navigate('Spot', { typeId: type.id }))}
          />
        </BottomBar>
      }>
      <View style={styles.article}>
        <TypeHeading type={type} />
        {type.safetyNote && <Banner tone="warning" icon={ShieldAlert} message={type.safetyNote} />}
        <View style={styles.section}>
          <Text role="heading" variant="section">
            Key features
          </Text>
          <KeyFeatureList features={type.keyFeatures} />
        </View>
        <Markdown>{type.bodyText}</Markdown>
        <SimilarTypes type={type} />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
  section: { gap: spacing.sm },
});
