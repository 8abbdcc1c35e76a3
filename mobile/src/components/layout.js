import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fill, GUTTER, ruledAbove } from '../theme';

const styles = StyleSheet.create({
  fill,
  ruledAbove,
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export const Column = ({ gap = 12, grow, style, ...props }) => (
  <View {...props} style={[{ gap }, grow && styles.fill, style]} />
);

export const Row = ({ gap = 12, grow, wrap, spread, align, style, ...props }) => (
  <View
    {...props}
    style={[
      styles.row,
      { columnGap: gap, rowGap: gap },
      grow && styles.fill,
      wrap && styles.wrap,
      spread && styles.spread,
      align && { alignItems: align },
      style,
    ]}
  />
);

/** Scrolls sideways, out to the edges of a phone. */
export const Strip = (props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
    contentContainerStyle={{ paddingHorizontal: GUTTER }}
    {...props}
  />
);

/** Equal cells, so many to a row. */
export function Grid({ columns, gap = 12, rowGap = gap, style, children }) {
  const cells = Children.toArray(children);
  return (
    <Column gap={rowGap} style={style}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <Row key={row} gap={gap} align="stretch">
          {Array.from({ length: columns }, (_cell, column) => (
            <View key={column} style={styles.fill}>
              {cells[row * columns + column]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Rows with a rule between each and the next, and above the first if it `isOpened`. Their outer padding is tucked away. */
export const Ruled = ({ isOpened, children }) => (
  <View style={{ marginTop: isOpened ? 0 : -8, marginBottom: -8 }}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={(isOpened || index > 0) && styles.ruledAbove}>
        {child}
      </View>
    ))}
  </View>
);
