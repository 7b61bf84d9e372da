// There are no foreign keys: a download stores children before their parents, and a cascading delete
// fails beyond 1,000 levels.
export const CREATE_TABLES = [
  `create table list (
    root_id text primary key,
    role text not null,
    owner_name text not null,
    is_downloaded integer not null,
    cursor integer not null,
    sync_epoch text,
    link_fingerprint text,
    item_count integer not null default 0,
    checked_count integer not null default 0,
    structure_version integer not null default 0
  ) strict, without rowid`,

  `create table item (
    id text not null primary key,
    root_id text not null,
    parent_id text,
    owner_id text not null,
    title text not null,
    notes text not null,
    checked integer not null,
    checked_quantity real not null,
    template text,
    sort_key text not null,
    deleted integer not null,
    deleted_at text,
    deletion_id text,
    created_at text not null,
    updated_at text not null,
    updated_by text not null
  ) strict`,
  `create index item_children on item (parent_id, sort_key, id, deleted, checked)`,
  `create index item_last_edit on item (root_id, updated_at)`,
  `create index item_trash on item (root_id, deleted_at) where deleted_at is not null`,

  `create trigger count_inserted_item after insert on item
  when not new.deleted and new.parent_id is not null begin
    update list set item_count = item_count + 1, checked_count = checked_count + new.checked,
      structure_version = structure_version + 1
    where root_id = new.root_id;
  end`,
  `create trigger count_removed_item after delete on item
  when not old.deleted and old.parent_id is not null begin
    update list set item_count = item_count - 1, checked_count = checked_count - old.checked,
      structure_version = structure_version + 1
    where root_id = old.root_id;
  end`,
  `create trigger count_updated_item after update of deleted, checked on item
  when new.parent_id is not null begin
    update list set
      item_count = item_count + old.deleted - new.deleted,
      checked_count = checked_count + (new.checked and not new.deleted) - (old.checked and not old.deleted)
    where root_id = new.root_id;
  end`,
  `create trigger version_updated_item after update of parent_id, sort_key, deleted on item
  when (new.parent_id, new.sort_key, new.deleted) is not (old.parent_id, old.sort_key, old.deleted) begin
    update list set structure_version = structure_version + 1 where root_id = new.root_id;
  end`,

  `create table attribute_def (
    root_id text not null,
    id text not null,
    name text not null,
    type text not null,
    semantic_type text,
    options text not null,
    currency_code text,
    group_order text not null,
    position integer not null,
    deleted integer not null,
    primary key (root_id, id)
  ) strict, without rowid`,

  `create table attribute_value (
    item_id text not null,
    def_id text not null,
    root_id text not null,
    value text,
    primary key (item_id, def_id)
  ) strict, without rowid`,

  `create table link (
    id text not null primary key,
    root_id text not null,
    from_id text not null,
    to_id text not null,
    to_root_id text not null,
    kind text not null,
    deleted integer not null,
    created_by text not null,
    created_at text not null
  ) strict`,
  `create index link_list on link (root_id)`,
  `create index link_source on link (from_id)`,
  `create index link_target on link (to_id)`,

  // Both tables are keyed by item.rowid, which a VACUUM would renumber. Triggers only queue rows:
  // folding text needs JavaScript, and indexing would slow a download.
  `create virtual table search_index using fts5(title, notes, tokenize = 'trigram case_sensitive 1')`,
  `create table search_queue (item_rowid integer primary key) strict`,
  `create trigger queue_inserted_item after insert on item begin
    insert into search_queue values (new.rowid) on conflict do nothing;
  end`,
  `create trigger queue_updated_item after update of title, notes on item
  when (new.title, new.notes) is not (old.title, old.notes) begin
    insert into search_queue values (new.rowid) on conflict do nothing;
  end`,
  `create trigger unindex_removed_item after delete on item begin
    delete from search_queue where item_rowid = old.rowid;
    delete from search_index where rowid = old.rowid;
  end`,

  // Filled with search_index, so it does not slow a download either. A row outlives its item.
  `create table item_history (
    item_id text primary key,
    root_id text not null,
    folded_title text not null,
    title text not null,
    created_at text not null,
    purged_values text not null default '{}'
  ) strict, without rowid`,
  `create index item_history_title on item_history (root_id, folded_title, created_at)`,
  `create index item_history_time on item_history (root_id, created_at)`,
  `create trigger keep_removed_value after delete on attribute_value begin
    update item_history
    set purged_values = json_patch(purged_values, json_object(old.def_id, json(old.value)))
    where item_id = old.item_id;
  end`,

  `create table pending_op (
    queue_index integer primary key autoincrement,
    id text not null unique,
    root_id text not null,
    prerequisite_root_id text,
    accepted_sequence integer,
    attempts integer not null,
    created_at text not null,
    payload text not null,
    undo_writes text not null
  ) strict`,
  `create index pending_op_list on pending_op (root_id)`,

  `create table unsynced_text (
    id text not null primary key,
    list_title text not null,
    text text not null,
    code text not null,
    created_at text not null
  ) strict`,

  `create table preference (key text not null primary key, root_id text, json text not null) strict`,

  // Fixed planner statistics (https://sqlite.org/lang_analyze.html). Without them SQLite takes
  // root_id for selective, and scans a whole list to find a few ids.
  `analyze sqlite_schema`,
  `insert into sqlite_stat1 (tbl, idx, stat) values
    ('item', 'sqlite_autoindex_item_1', '100000 1'),
    ('item', 'item_children', '100000 10 1 1 1 1'),
    ('item', 'item_last_edit', '100000 10000 10'),
    ('item', 'item_trash', '1000 100 10'),
    ('attribute_value', 'attribute_value', '300000 3 1'),
    ('link', 'sqlite_autoindex_link_1', '1000 1'),
    ('link', 'link_list', '1000 100'),
    ('link', 'link_source', '1000 2'),
    ('link', 'link_target', '1000 2')`,
  `analyze sqlite_schema`,
];
