import type { Schemas } from '../../api/sendRequest';

/** Converts countries, currencies or time zones to the options of a select field. */
export function getRegionOptions(regions: Schemas['RegionOption'][]) {
  return regions.map(({ code, name }) => ({ value: code, label: name }));
}
