import * as routes from '@bellwether/contract/locations/routes';
import type { Endpoint } from '../../core/runtime';
import { serve, serveWrite } from '../../core/serve';
import { listLocations, loadLocation } from './queries';
import { createLocation, updateLocation } from './save-location';

export const endpoints: Endpoint[] = [
  serve(routes.listLocations, listLocations),
  serve(routes.getLocation, (reading, { id }) => {
    reading.authorize(id);
    return loadLocation(reading, id);
  }),
  // Served because Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames.
  serve(routes.getLocationOptions, async (_reading, _input, { language }) => {
    const names = new Intl.DisplayNames(language, { type: 'currency' });
    return {
      timezones: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
      currencies: Intl.supportedValuesOf('currency').map((code) => ({ code, name: names.of(code) ?? code })),
    };
  }),
  serveWrite(routes.createLocation, createLocation),
  serveWrite(routes.updateLocation, updateLocation),
];
