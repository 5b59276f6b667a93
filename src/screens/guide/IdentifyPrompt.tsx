import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStylesHook, radius, spacing } from '@/theme';
import { GUIDE_CARD_MARGIN } from './GuideCard';

export function IdentifyPrompt() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Identify')} style={styles.prompt}>
      <Icon icon={ScanEye} size={26} color="accent" strokeWidth={1.75} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">What am I looking at?</Text>
        <Text variant="caption" color="textSecondary">
          Answer a few questions
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    prompt: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      margin: GUIDE_CARD_MARGIN,
      padding: spacing.md,
      backgroundColor: colors.accentMuted,
      borderRadius: radius.card,
    },
    texts: { flex: 1 },
  })
);
