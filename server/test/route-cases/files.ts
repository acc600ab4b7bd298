import * as routes from '@bellwether/contract/files/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';

const documents = ({ harbor }: Company) => ({ ownerType: 'location', ownerId: harbor.id }) as const;
const newDocument = (company: Company) => ({
  form: { ...documents(company), file: new File(['Lock up at nine.'], 'closing.txt') },
});
const aDocument = async (company: Company) => ({
  id: (await company.manager.call(routes.uploadAttachment, newDocument(company))).id,
});

export default [
  routeCase(routes.uploadAttachment, newDocument, { by: 'manager' }),
  routeCase(routes.listAttachments, documents),
  routeCase(routes.downloadAttachment, aDocument),
  routeCase(
    routes.renameAttachment,
    async (company) => ({ ...(await aDocument(company)), fileName: 'night.txt' }),
    { by: 'manager' },
  ),
  routeCase(routes.getStorage, ({ harbor }) => ({ id: harbor.id })),
  routeCase(routes.clearChatFiles, ({ harbor }) => ({ id: harbor.id, olderThanDays: 30 })),
  routeCase(routes.deleteAttachment, aDocument, { by: 'manager' }),
];
