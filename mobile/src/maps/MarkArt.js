import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../components/Text';
import { centred, colour, corner, TARGET, tones } from '../theme';
import { LABEL_HEIGHT, labelWidth } from './layout';

export const MARK_SIZE = TARGET;

/** A hull pointing along the heading, or a disc when that is unknown. */
export function VesselSymbol({ heading, tone, size = 26 }) {
  const paint = { fill: tones[tone].solid, stroke: colour.paper, strokeWidth: 1.6 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-13 -13 26 26">
      {heading === null ? (
        <Circle r={7} {...paint} />
      ) : (
        <Path
          d="M0-11.5C4-7 6-3 6 2v8l-6-2.5L-6 10V2c0-5 2-9 6-13.5z"
          strokeLinejoin="round"
          transform={`rotate(${heading})`}
          {...paint}
        />
      )}
    </Svg>
  );
}

export const PortSymbol = () => <View style={styles.port} />;

/** How a mark looks, on either map. */
export const MarkArt = memo(function MarkArt({ shape, heading, tone, count, label, isLabelAbove, isChosen }) {
  const isQuiet = shape === 'port' && !isChosen;
  return (
    <View style={styles.target}>
      <View style={[styles.halo, isChosen && styles.chosen]}>
        {shape === 'vessel' && <VesselSymbol heading={heading} tone={tone} />}
        {shape === 'port' && <PortSymbol />}
        {shape === 'waypoint' && <View style={[styles.port, styles.waypoint]} />}
        {shape === 'crowd' && (
          <View style={styles.crowd}>
            <Text kind="tab" tone="paper" allowFontScaling={false}>
              {count}
            </Text>
          </View>
        )}
      </View>
      {label && (
        <View
          style={[styles.caption, { width: labelWidth(label) }, isLabelAbove ? styles.above : styles.below]}
        >
          <Text
            kind="tab"
            tone={isQuiet ? 'secondary' : 'paper'}
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, { backgroundColor: isQuiet ? colour.paper : colour.ink }]}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  target: { width: MARK_SIZE, height: MARK_SIZE, ...centred },
  halo: { width: 38, height: 38, borderRadius: 19, ...centred },
  chosen: { backgroundColor: `${colour.accent}26` },
  port: {
    width: 11,
    height: 11,
    borderRadius: 2,
    borderWidth: 2.5,
    borderColor: colour.ink,
    backgroundColor: colour.paper,
  },
  waypoint: { borderRadius: 6, borderColor: colour.accent },
  crowd: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: 4,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colour.paper,
    backgroundColor: colour.ink,
    ...centred,
  },
  caption: { position: 'absolute', height: LABEL_HEIGHT, pointerEvents: 'none', ...centred },
  above: { top: -10 },
  below: { bottom: -10 },
  label: { paddingHorizontal: 5, borderRadius: corner.badge, overflow: 'hidden' },
});
