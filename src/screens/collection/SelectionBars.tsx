import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useListedStarCount } from '@/hooks/useSpottings';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';
import { DeleteSheet } from './DeleteSheet';
import { describeStarLoss } from './messages';
import type { Selection } from './useSelection';

/** The height of TabHeader, so that the grid stays where it is when selecting starts. */
const HEADER_HEIGHT = 72;

interface SelectionBarProps {
  selection: Selection;
}

export function SelectionHeader({ selection }: SelectionBarProps) {
  const { size } = selection.spottingIds;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        aria-live="polite"
        variant={isLargeText ? 'bodyStrong' : 'heading'}
        style={styles.title}>
        {size === 0 ? 'Select spottings' : `${size} selected`}
      </Text>
      <Button label="Cancel" variant="link" onPress={selection.stopSelecting} />
    </View>
  );
}

export function SelectionFooter({ selection }: SelectionBarProps) {
  const { isActive, spottingIds, stopSelecting } = selection;
  // The ids outlive the selection, so that the sheet keeps its text while it closes.
  const [request, setRequest] = useState({ isOpen: false, spottingIds: [] as string[] });
  const starCount = useListedStarCount(request.spottingIds);
  return (
    <>
      {isActive && (
        <BottomBar style={styles.footer}>
          <Button
            label={
              spottingIds.size === 0
                ? 'Delete'
                : `Delete ${formatCount(spottingIds.size, 'spotting')}`
            }
            variant="danger"
            icon={Trash}
            isDisabled={spottingIds.size === 0}
            onPress={() => setRequest({ isOpen: true, spottingIds: [...spottingIds] })}
          />
        </BottomBar>
      )}
      <DeleteSheet
        {...request}
        starsMessage={describeStarLoss(starCount)}
        onDeleted={stopSelecting}
        onClose={() => setRequest({ ...request, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  // The tab bar below it already clears the home indicator.
  footer: { paddingBottom: spacing.md },
});
