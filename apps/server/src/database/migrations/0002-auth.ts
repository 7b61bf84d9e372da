import { sql, type Kysely } from 'kysely';

export async function createAuthTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table auth_attempt (
      secret_hash text collate "C" primary key,
      email text not null,
      code_hash text not null,
      link_token_hash text collate "C" unique,
      display_name text,
      password_hash text,
      expires_at timestamptz not null
    );
    create index on auth_attempt (email);

    create table quota_counter (
      quota_name text collate "C" not null,
      email_hash text collate "C" not null,
      count integer not null,
      expires_at timestamptz not null,
      primary key (quota_name, email_hash)
    );
  `.execute(database);
}
