import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import type { VoteInput } from '@/services/api/types';
import { spacing } from '@/theme';

/** The window width, at a font scale of 1, that the row needs with and without its icons. */
const MIN_WIDTH_WITH_ICONS = 360;
const MIN_ROW_WIDTH = 300;

interface VerdictButtonsProps {
  pendingVerdict: VoteInput['verdict'] | null;
  isAgreeDisabled: boolean;
  onAgree(): void;
  onDisagree(): void;
  onSkip(): void;
}

export function VerdictButtons({
  pendingVerdict,
  isAgreeDisabled,
  onAgree,
  onDisagree,
  onSkip,
}: VerdictButtonsProps) {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  const hasIcons = !isRow || width / fontScale >= MIN_WIDTH_WITH_ICONS;
  return (
    <View style={[styles.buttons, isRow && styles.row]}>
      <Button
        label="Disagree"
        variant="danger"
        icon={hasIcons ? X : undefined}
        isLoading={pendingVerdict === 'disagree'}
        isDisabled={pendingVerdict === 'agree'}
        onPress={onDisagree}
        style={isRow && styles.verdict}
      />
      <Button
        label="Skip"
        variant="quiet"
        isDisabled={pendingVerdict !== null}
        onPress={onSkip}
        style={styles.skip}
      />
      <Button
        label="Agree"
        variant="success"
        icon={hasIcons ? Check : undefined}
        isLoading={pendingVerdict === 'agree'}
        isDisabled={pendingVerdict ? pendingVerdict === 'disagree' : isAgreeDisabled}
        onPress={onAgree}
        style={isRow && styles.verdict}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  verdict: { flex: 1, paddingHorizontal: spacing.xs },
  skip: { paddingHorizontal: spacing.md },
});
