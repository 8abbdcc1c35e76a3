import { AT_SEA } from '@outturn/domain/vessels/rules';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRead } from '../../hooks/reads';
import { frameOf, pointOf, voyageLines } from '../../maps/scene';
import { vessels as vesselService } from '../../services/vessels';

const DEGREES_AROUND = { fleet: 24, place: 6 };

/** What the Map tab draws for its filters and its chosen vessel or port, and where it looks. */
export function useFleetScene({ status, product, chosen }) {
  const query = useRead(vesselService.fleet());
  const fleet = query.data;
  const vessels = useMemo(
    () =>
      fleet?.vessels.filter(
        (vessel) => (!status || vessel.status === status) && (!product || vessel.products.includes(product)),
      ) ?? [],
    [fleet, status, product],
  );
  const place = (chosen?.kind === 'port' ? fleet?.ports : vessels)?.find(({ id }) => id === chosen?.id);

  const vesselId = chosen?.kind === 'vessel' && place?.id;
  const vessel = useRead(vesselService.one(vesselId)).data;
  const track = useRead(vesselService.track(vesselId)).data;
  const lines = useMemo(
    () => [
      ...vessels.filter(({ id }) => id !== vessel?.id).flatMap((other) => voyageLines(other, null, true)),
      ...(vessel ? voyageLines(vessel, track) : []),
    ],
    [vessels, vessel, track],
  );

  // The map stays where the user left it while ships move. It is framed anew only for another question.
  const [frame, setFrame] = useState(() => frameOf(vessels.map(pointOf)));
  const showAll = () =>
    setFrame(
      frameOf((vessels.length > 0 ? vessels : (fleet?.ports ?? [])).map(pointOf), DEGREES_AROUND.fleet),
    );
  const showPoint = (point) => setFrame(frameOf([point], DEGREES_AROUND.place));
  const onFilters = useEffectEvent(showAll);
  const onChosen = useEffectEvent(() => {
    if (!place || !chosen.isFromElsewhere) return;
    // Around a vessel in mid-ocean there is only sea, so the end of its route is shown too.
    const isAtSea = AT_SEA.includes(place.status);
    const ahead = (isAtSea && place.routePlan?.slice(-1)) || [];
    setFrame(frameOf([pointOf(place), ...ahead], DEGREES_AROUND[isAtSea ? 'fleet' : 'place']));
  });
  const isLoaded = Boolean(fleet);
  useEffect(() => void onFilters(), [isLoaded, status, product]);
  useEffect(() => void onChosen(), [isLoaded, chosen]);

  return {
    query,
    place,
    showAll,
    showPoint,
    setFrame,
    scene: { vessels, ports: fleet?.ports, lines, frame, chosenId: place?.id },
  };
}
