import { createModule } from '@bellwether/contract/education/routes';
import type { NewModule } from '@bellwether/contract/education/schemas';
import type { Company } from './company';

/** By default for the whole company, and with no expiry. */
export const addModule = ({ admin }: Company, module: Partial<NewModule> = {}) =>
  admin.call(createModule, { title: 'CPR', credits: 4, ...module });
