import { StyleSheet, View } from 'react-native';
import { centred, colour, tones } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';

const ICONS = { done: 'checkmark', cancelled: 'close', skipped: 'remove' };

/** One step of a timeline. `state` is done, current, skipped, upcoming, cancelled or noted. */
export const TimelineStep = ({ state, isLast, children, ...props }) => (
  <Row align="stretch" {...props}>
    <View style={styles.rail}>
      <View style={[styles.node, styles[state]]}>
        {ICONS[state] && (
          <Icon name={ICONS[state]} size={12} tone={state === 'skipped' ? 'muted' : 'paper'} />
        )}
      </View>
      {!isLast && <View style={[styles.line, ['done', 'skipped'].includes(state) && styles.passed]} />}
    </View>
    <Column grow gap={2} style={!isLast && styles.spaced}>
      {children}
    </Column>
  </Row>
);

const solid = (backgroundColor) => ({ backgroundColor, borderColor: backgroundColor });

const styles = StyleSheet.create({
  rail: { width: 20, alignItems: 'center' },
  node: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colour.edge,
    backgroundColor: colour.paper,
    ...centred,
  },
  done: solid(tones.green.solid),
  cancelled: solid(tones.red.solid),
  skipped: solid(colour.well),
  current: { borderWidth: 6, borderColor: colour.accent },
  noted: { width: 8, height: 8, marginVertical: 6, ...solid(colour.edge) },
  line: { flex: 1, width: 2, backgroundColor: colour.rule },
  passed: { backgroundColor: tones.green.solid },
  spaced: { paddingBottom: 14 },
});
