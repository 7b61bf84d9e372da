// Text lengths are counted in Unicode code points.
export const MAX_LIST_TITLE_LENGTH = 120;
export const MAX_ITEM_TITLE_LENGTH = 1_000;
export const MAX_NOTES_LENGTH = 5_000;
export const MAX_ATTRIBUTE_NAME_LENGTH = 40;
export const MAX_TEXT_VALUE_LENGTH = 1_000;
export const MAX_CHOICE_OPTION_LENGTH = 100;
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_ITEMS_PER_LIST = 250_000;
export const MAX_ATTRIBUTES_PER_LIST = 100;
export const MAX_OPTIONS_PER_CHOICE = 500;
export const MAX_ORDERED_GROUPS = 1_000;
export const MAX_NUMERIC_VALUE = 999_999_999;
export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;
/** A backup holds every list. One list of MAX_ITEMS_PER_LIST typical items takes about 40 MB. */
export const MAX_BACKUP_FILE_BYTES = 100 * 1024 * 1024;
export const TRASH_RETENTION_DAYS = 30;

// The client splits bulk actions and long queues so that they stay within these limits.
export const MAX_ITEMS_PER_OPERATION = 500;
export const MAX_OPERATIONS_PER_BATCH = 200;
/** UTF-16 length of a batch's JSON. One code unit takes at most 3 bytes of UTF-8. */
export const MAX_BATCH_JSON_LENGTH = 1024 * 1024;
export const MAX_REQUEST_BODY_BYTES = 4 * 1024 * 1024;
