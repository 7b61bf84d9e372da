import * as yup from 'yup';
import { createArgsSchema, type OperationDefinition } from './definition';
import { createLinkUpdate, getLink } from './link-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface DeleteLinkArgs {
  linkId: string;
}

export const deleteLink: OperationDefinition<DeleteLinkArgs> = {
  argsSchema: createArgsSchema({
    linkId: yup
      .string()
      .defined()
      .matches(/^[\w.-]{1,64}$/),
  }),

  async run(context, { linkId }) {
    const link = await getLink(context, linkId);
    if (!link) return rejectOperation('itemNotFound');
    if (link.toRootId !== context.rootId && !(await context.canViewList(link.toRootId))) {
      return rejectOperation('itemNotFound');
    }
    return acceptChanges(link.deleted ? [] : [createLinkUpdate(link, { deleted: true })]);
  },
};
