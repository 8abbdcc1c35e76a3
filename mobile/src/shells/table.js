import { StyleSheet, View } from 'react-native';
import { Row } from '../components/layout';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { colour, corner, GUTTER } from '../theme';

// A list on a wide screen. A column is `{ title, width, align, cell(item) }`, its width a share of the row.

const Cells = ({ columns, children }) => (
  <Row gap={GUTTER}>
    {columns.map((column, index) => (
      <View
        key={column.title}
        style={[{ flex: column.width ?? 1, minWidth: 0 }, columns[index - 1]?.align && styles.afterFigures]}
      >
        {children(column)}
      </View>
    ))}
  </Row>
);

export const TableHead = ({ columns }) => (
  <View style={[styles.row, styles.head]}>
    <Cells columns={columns}>
      {({ title, align }) => (
        <Text kind="label" align={align}>
          {title}
        </Text>
      )}
    </Cells>
  </View>
);

export const TableRow = ({ columns, item, isLast, onPress }) => (
  <Tap onPress={onPress} style={[styles.row, isLast && styles.last]}>
    <Cells columns={columns}>{({ cell }) => cell(item)}</Cells>
  </Tap>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: colour.paper,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colour.rule,
  },
  head: {
    minHeight: 40,
    borderTopWidth: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  afterFigures: { marginLeft: '1.5%' },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
});
