import { LinkingContext, useLinkTo } from '@react-navigation/native';
import { use } from 'react';
import { ApiError } from '@/src/api/api-error';
import { chooseLocation } from '@/src/store/location';
import { showFailure } from '@/src/utils/toast';
import { useMe } from './use-me';

/** Opens a path of the linking config, such as `/chat/<id>`, having switched to its location if it has one. */
export function useOpenPath(): (path: string, locationId?: string | null) => void {
  const { locations } = useMe();
  const linkTo = useLinkTo();
  const root = use(LinkingContext).options?.config?.path;

  return (path, locationId) => {
    if (locationId && locations.some(({ id }) => id === locationId)) chooseLocation(locationId);
    const href = root ? `/${root}${path}` : path;
    try {
      linkTo(href);
    } catch {
      // A newer server may name a screen that this version lacks.
      showFailure(new ApiError(404, { code: 'not_found' }));
    }
  };
}
