import * as yup from 'yup';
import { findDependencyCycle } from '../model/dependency-graph';
import type { LinkDraft } from '../model/drafts';
import { idSchema } from '../model/field-schemas';
import { getLinkId } from '../model/ids';
import { LINK_KINDS, type Link } from '../model/types';
import { createArgsSchema, type OperationDefinition } from './definition';
import { getItem } from './item-rows';
import { createLinkUpdate, getLink } from './link-rows';
import { acceptChanges, rejectOperation } from './outcome';

export const createLink: OperationDefinition<LinkDraft> = {
  argsSchema: createArgsSchema({
    fromId: idSchema,
    toId: idSchema,
    toRootId: idSchema,
    kind: yup.string().defined().oneOf(LINK_KINDS),
  }),

  async run(context, { fromId, toId, toRootId, kind }) {
    const { database, rootId } = context;
    if (toRootId !== rootId && !(await context.canViewList(toRootId)))
      return rejectOperation('itemNotFound');
    const source = await getItem(context, fromId);
    const target = await getItem({ ...context, rootId: toRootId }, toId);
    if (!source || source.deleted || !target || target.deleted)
      return rejectOperation('itemNotFound');

    const id = getLinkId(fromId, kind, toId);
    const existingLink = await getLink(context, id);
    if (existingLink && !existingLink.deleted) return acceptChanges([]);
    if (kind === 'dependsOn' && (await findDependencyCycle(database, { fromId, toId }))) {
      return rejectOperation('dependencyCycle');
    }
    if (fromId === toId) return rejectOperation('invalid', `toId equals fromId "${fromId}"`);

    const link: Link = {
      id,
      rootId,
      fromId,
      toId,
      toRootId,
      kind,
      deleted: false,
      createdBy: context.userId,
      createdAt: context.timestamp,
    };
    if (existingLink) return acceptChanges([createLinkUpdate(existingLink, link)]);
    return acceptChanges([{ table: 'link', eventType: 'INSERT', new: link, old: null }]);
  },
};
