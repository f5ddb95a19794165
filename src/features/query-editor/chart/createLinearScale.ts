type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. A domain that is a single value maps to the middle of the range. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  return (value) => {
    const fraction = domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}
