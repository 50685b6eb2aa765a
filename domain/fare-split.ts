/** The stretch of the route that one joiner is aboard for. */
export type Leg = { seatId: string; fromM: number; toM: number };

export type SharedRide = { fareTotal: number; distanceM: number; legs: Leg[] };

/** A stretch between two neighbouring cuts. `headcount` includes the host. */
export type Segment = { fromM: number; toM: number; seatIds: string[]; headcount: number };

export function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Cuts the route at every pickup and drop. */
export function cutSegments({ distanceM, legs }: SharedRide): Segment[] {
  const ends = legs.flatMap((leg) => [leg.fromM, leg.toM]);
  const cuts = [...new Set([0, distanceM, ...ends])].sort((a, b) => a - b);

  return cuts.slice(1).map((toM, index) => {
    const fromM = cuts[index];
    const aboard = legs.filter((leg) => leg.fromM <= fromM && leg.toM >= toM);
    return { fromM, toM, seatIds: aboard.map((leg) => leg.seatId), headcount: aboard.length + 1 };
  });
}

/**
 * Each segment's cost is shared equally by everyone aboard. A joiner's total is rounded once,
 * half up, and the host takes the rest, so the shares always add up to the fare.
 */
export function splitFare(ride: SharedRide): { hostShare: number; shares: Record<string, number> } {
  const segments = cutSegments(ride);

  // Floats can put an exact half on the wrong side, so count in parts of a metre that every headcount divides.
  const headcounts = new Set(segments.map((segment) => segment.headcount));
  const partsPerMetre = [...headcounts].reduce((product, count) => product * count, 1);
  const partsOwed = (seatId: string): number =>
    sum(
      segments
        .filter((segment) => segment.seatIds.includes(seatId))
        .map(({ fromM, toM, headcount }) => ((toM - fromM) * partsPerMetre) / headcount),
    );

  const splitBy = (round: (taka: number) => number): ReturnType<typeof splitFare> => {
    const shares = Object.fromEntries(
      ride.legs.map(({ seatId }) => [
        seatId,
        round((ride.fareTotal * partsOwed(seatId)) / (ride.distanceM * partsPerMetre)),
      ]),
    );
    return { hostShare: ride.fareTotal - sum(Object.values(shares)), shares };
  };

  const halfUp = splitBy(Math.round);
  return halfUp.hostShare >= 0 ? halfUp : splitBy(Math.floor);
}
