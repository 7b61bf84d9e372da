import { sql, type Kysely } from 'kysely';

export async function createDataModel(database: Kysely<unknown>): Promise<void> {
  await createAccountTables(database);
  await createListTables(database);
  await createSyncedTables(database);
  await createSyncMetadataTables(database);
}

async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table user_account (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      password_hash text,
      created_at timestamptz not null default now()
    );

    create table session (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references user_account on delete cascade,
      token_hash text collate "C" not null unique,
      created_at timestamptz not null default now(),
      expires_at timestamptz not null,
      mail_verified_at timestamptz
    );
    create index on session (user_id);

    create table user_group (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references user_account on delete cascade,
      name text not null,
      created_at timestamptz not null default now()
    );
    create index on user_group (owner_id);

    create table group_member (
      id uuid primary key default gen_random_uuid(),
      group_id uuid not null references user_group on delete cascade,
      user_id uuid references user_account on delete cascade,
      invite_email text,
      created_at timestamptz not null default now(),
      check (num_nonnulls(user_id, invite_email) = 1),
      unique (user_id, group_id),
      unique (invite_email, group_id)
    );
    create index on group_member (group_id);
  `.execute(database);
}

async function createListTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table list (
      root_id text collate "C" primary key,
      owner_id uuid not null references user_account on delete cascade,
      change_sequence bigint not null default 0,
      share_sequence bigint not null default 0,
      item_count integer not null default 0,
      deleted boolean not null default false,
      purge_sequence bigint not null default 0,
      purged_before timestamptz
    );
    create index on list (owner_id);

    create table share (
      id uuid primary key default gen_random_uuid(),
      root_id text collate "C" not null references list on delete cascade,
      grantee_user_id uuid references user_account on delete cascade,
      grantee_group_id uuid references user_group on delete cascade,
      invite_email text,
      role text not null check (role in ('view', 'edit')),
      status text not null check (status in ('pending', 'active', 'revoked')),
      created_at timestamptz not null default now(),
      check (num_nonnulls(grantee_user_id, grantee_group_id, invite_email) = 1),
      unique (grantee_user_id, root_id),
      unique (grantee_group_id, root_id),
      unique (invite_email, root_id)
    );
    create index on share (root_id);
  `.execute(database);
}

// updated_by and created_by outlive their account, and a link outlives its target, so none of them
// is a foreign key. sort_key is not indexed, because it can grow past the size of a B-tree entry.
async function createSyncedTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table item (
      id text collate "C" primary key,
      root_id text collate "C" not null references list on delete cascade,
      parent_id text collate "C",
      owner_id uuid not null,
      title text not null,
      notes text not null,
      checked boolean not null,
      checked_quantity double precision not null,
      template text,
      sort_key text collate "C" not null,
      deleted boolean not null,
      deleted_at timestamptz,
      deletion_id text collate "C",
      created_at timestamptz not null,
      updated_at timestamptz not null,
      updated_by uuid not null,
      version bigint not null
    );
    create index on item (root_id, version, id);
    create index on item (parent_id);
    create index on item (deleted_at) where deleted_at is not null;

    create table attribute_def (
      id text collate "C" not null,
      root_id text collate "C" not null references list on delete cascade,
      name text not null,
      type text not null,
      semantic_type text,
      options jsonb not null,
      currency_code text,
      group_order jsonb not null,
      position integer not null,
      deleted boolean not null,
      version bigint not null,
      primary key (root_id, id)
    );

    create table attribute_value (
      item_id text collate "C" not null,
      def_id text collate "C" not null,
      root_id text collate "C" not null references list on delete cascade,
      value jsonb,
      version bigint not null,
      primary key (item_id, def_id)
    );
    create index on attribute_value (root_id, version, item_id, def_id);

    create table link (
      id text collate "C" primary key,
      root_id text collate "C" not null references list on delete cascade,
      from_id text collate "C" not null,
      to_id text collate "C" not null,
      to_root_id text collate "C" not null,
      kind text not null,
      deleted boolean not null,
      created_by uuid not null,
      created_at timestamptz not null,
      version bigint not null
    );
    create index on link (root_id, version, id);
    create index on link (from_id);
    create index on link (root_id, to_root_id) where to_root_id <> root_id;
    create index on link (to_root_id) where to_root_id <> root_id;

    -- Where one item has most of the children or links, measured statistics make a recursive query
    -- compare every row with every other. A fixed estimate of 10 rows a key keeps the index lookup.
    alter table item alter parent_id set (n_distinct = -0.1);
    alter table link alter from_id set (n_distinct = -0.1);
  `.execute(database);
}

// user_id is not a foreign key here: a push locks the list and would then lock the user, while
// deleting an account locks them in the opposite order.
async function createSyncMetadataTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table operation_result (
      user_id uuid not null,
      operation_id text collate "C" not null,
      root_id text collate "C" not null references list on delete cascade,
      device_id text collate "C" not null,
      change_sequence bigint,
      rejection_code text,
      warning_code text,
      primary key (user_id, operation_id)
    );
    create index on operation_result (root_id, device_id, change_sequence);

    create table field_write (
      root_id text collate "C" not null references list on delete cascade,
      item_id text collate "C" not null,
      field text collate "C" not null,
      version bigint not null,
      user_id uuid not null,
      device_id text collate "C" not null,
      primary key (item_id, field)
    );
    create index on field_write (root_id);

    create table conflict (
      id bigint generated always as identity primary key,
      root_id text collate "C" not null references list on delete cascade,
      user_id uuid not null,
      device_id text collate "C" not null,
      change_sequence bigint not null,
      item_id text collate "C" not null,
      field text collate "C" not null,
      replaced_value jsonb not null,
      created_at timestamptz not null default now()
    );
    create index on conflict (root_id, device_id, change_sequence);

    create table sync_state (sync_epoch uuid not null default gen_random_uuid());
    create unique index on sync_state ((true));
    insert into sync_state default values;
  `.execute(database);
}
