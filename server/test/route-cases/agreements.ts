import * as routes from '@bellwether/contract/agreements/routes';
import { uploadAttachment } from '@bellwether/contract/files/routes';
import type { Company } from '../support/company';
import { routeCase } from '../support/route-case';

export async function newAgreement({ admin, harbor }: Company) {
  const file = await admin.call(uploadAttachment, {
    form: { ownerType: 'agreement', locationId: harbor.id, file: new File(['Terms'], 'lease.txt') },
  });
  return { title: 'Lease', locationIds: [harbor.id], attachmentId: file.id };
}

const anAgreement = async (company: Company) => ({
  id: (await company.admin.call(routes.createAgreement, await newAgreement(company))).id,
});

export default [
  routeCase(routes.listAgreements, () => ({})),
  routeCase(routes.createAgreement, newAgreement),
  routeCase(routes.getAgreement, anAgreement),
  routeCase(routes.updateAgreement, async (company) => ({
    ...(await anAgreement(company)),
    title: 'New lease',
  })),
  routeCase(routes.deleteAgreement, anAgreement),
];
