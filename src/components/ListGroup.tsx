import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, spacing } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="captionStrong" color="textSecondary">
          {title}
        </Text>
      )}
      <Card isFlush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    divider: { height: 1, backgroundColor: colors.border },
  })
);
