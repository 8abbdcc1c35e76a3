import { Suspense, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Column } from '../components/layout';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { usePlatform } from '../runtime';
import { centred, colour } from '../theme';
import { layOut } from './layout';

const MARGIN = { top: 40, right: 56, bottom: 40, left: 56 };

/**
 * The one map. It decides what to draw, and the platform's `MapSurface` draws it: `marks` and `lines`, moving
 * to `frame` whenever that is a new object, telling `onView` what it shows, and offering `zoomBy` on its ref.
 */
export function Chart({
  vessels,
  ports,
  waypoints,
  chosenId,
  padding = MARGIN,
  style,
  children,
  ...surface
}) {
  const { t } = useWording();
  const { MapSurface } = usePlatform();
  const [view, setView] = useState(null);
  const marks = useMemo(
    () => (view?.width ? layOut({ vessels, ports, waypoints, chosenId }, view) : []),
    [vessels, ports, waypoints, chosenId, view],
  );

  return (
    <View style={[style, { backgroundColor: colour.sea, overflow: 'hidden' }]}>
      {MapSurface ? (
        <Suspense>
          <MapSurface {...surface} marks={marks} padding={padding} view={view} onView={setView} />
        </Suspense>
      ) : (
        <Column grow gap={8} style={centred}>
          <Icon name="map-outline" size={24} tone="secondary" />
          <Text kind="small">{t('map.unavailable')}</Text>
        </Column>
      )}
      {children}
    </View>
  );
}
