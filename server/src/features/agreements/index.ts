import * as routes from '@bellwether/contract/agreements/routes';
import type { Feature } from '../../core/runtime';
import { requireAccess } from '../../core/scope';
import { serve, serveWrite } from '../../core/serve';
import { listAgreements, loadAgreement } from './queries';
import { createAgreement, deleteAgreement, updateAgreement } from './save-agreement';

export { countRenewalsDue } from './queries';

export const agreements: Feature = {
  endpoints: [
    serve(routes.listAgreements, listAgreements),
    serve(routes.getAgreement, (reading, { id }) => loadAgreement(reading, id)),
    serveWrite(routes.createAgreement, createAgreement),
    serveWrite(routes.updateAgreement, updateAgreement),
    serveWrite(routes.deleteAgreement, deleteAgreement),
  ],
  attachmentOwners: {
    agreement: {
      joinsLater: true,
      async authorize({ actor }) {
        requireAccess(actor, 'admin');
        return { locationId: null };
      },
    },
  },
};
