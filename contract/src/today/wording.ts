import { inBothLanguages } from '../language';

export const todayWording = inBothLanguages(
  { audit: { call_settings: { updated: 'changed the call settings' } } },
  { audit: { call_settings: { updated: 'cambió los ajustes de llamadas' } } },
);
