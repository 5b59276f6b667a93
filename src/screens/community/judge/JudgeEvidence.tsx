import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { KeyFeatureList } from '@/components/guide/KeyFeatureList';
import { ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SimilarTypes } from '@/screens/guide/SimilarTypes';
import type { FeedItem, FormationType } from '@/services/api/types';
import { spacing } from '@/theme';
import { formatByline } from '../formatByline';
import { formatQuestion, getTypePhrase } from '../typePhrases';
import { PhotoComparison } from './PhotoComparison';

interface JudgeEvidenceProps {
  item: FeedItem;
  type: FormationType;
}

/** Everything that a voter needs to decide whether `item` shows `type`. */
export function JudgeEvidence({ item, type }: JudgeEvidenceProps) {
  return (
    <ScreenScrollView>
      <View>
        <Text role="heading" aria-live="polite" variant="serifMedium" maxFontSizeMultiplier={1.5}>
          {formatQuestion(type)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatByline(item)}
        </Text>
      </View>
      <PhotoComparison item={item} type={type} />
      {item.note && <Text color="textSecondary">“{item.note}”</Text>}
      <View style={styles.section}>
        <Text role="heading" variant="section">
          Look for
        </Text>
        <KeyFeatureList features={type.keyFeatures} />
      </View>
      <Banner
        tone="accent"
        icon={Lightbulb}
        message={`Agree if you can see ${getTypePhrase(type)}, even when another name also fits.`}
      />
      <SimilarTypes type={type} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
