/** The search parameters of the Details route that name the field in which editing starts. */
export type InitialField = { field?: 'notes'; defId?: string };
