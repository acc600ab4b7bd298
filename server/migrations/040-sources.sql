create type source_kind as enum ('members', 'visits', 'sales');

create table sources (
  id uuid primary key default gen_random_uuid(),
  -- Null for a chain's source, which feeds every location.
  location_id uuid references locations,
  kind source_kind not null,
  name text not null,
  is_complete boolean not null check (kind = 'members' or not is_complete),
  mapping jsonb,
  -- The headers of its last file, by which the next one finds it.
  file_headers text[] not null default '{}',
  url text,
  paging jsonb not null default '{"style": "auto"}',
  header_names text[] not null default '{}',
  -- Encrypted with a key derived from APP_SECRET.
  secret_headers text,
  push_token_hash text,
  -- What a person has confirmed once and for all.
  accepts_unmatched_visits boolean not null default false,
  accepted_overlaps uuid[] not null default '{}',
  last_import_at timestamptz,
  last_import_way sync_way,
  last_pulled_at timestamptz,
  -- When the booking system's Retry-After runs out.
  pull_again_at timestamptz,
  -- Why its last pull or push failed.
  problem jsonb,
  problem_way sync_way check ((problem is null) = (problem_way is null)),
  created_at timestamptz not null,
  -- A removed source stays, for the identifiers that it saw.
  removed_at timestamptz
);
create index on sources (location_id);

-- The locations that a source has fed.
create table source_locations (
  location_id uuid not null references locations,
  source_id uuid not null references sources,
  is_members_list boolean not null default false,
  primary key (location_id, source_id)
);
create index on source_locations (source_id);
create unique index one_members_list on source_locations (location_id) where is_members_list;

-- What a source knows of a member. Only an import writes here and to `sales`, under its lock, and neither
-- sources nor members are ever deleted. Foreign keys would add a check for each of its rows and nothing more.
create table source_members (
  member_id uuid not null,
  source_id uuid not null,
  -- As `packKnowledge` writes it.
  knowledge text not null,
  primary key (member_id, source_id)
);

create table sales (
  id bigint generated always as identity,
  location_id uuid not null,
  sold_on date not null,
  -- Null where the export has no times.
  sold_at timestamptz,
  source_id uuid not null,
  external_id text,
  net_amount numeric not null,
  primary key (location_id, sold_on, id)
);
create index on sales (source_id, external_id) where external_id is not null;

-- The location where the visit took place, if it is one that its source feeds.
alter table visits add studio_id uuid;

create table imports (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  source_id uuid not null references sources,
  way sync_way not null,
  file_name text,
  user_id uuid references users,
  created_at timestamptz not null,
  problem jsonb,
  row_count integer not null default 0,
  skipped_count integer not null default 0,
  skipped jsonb not null default '[]',
  blanked jsonb not null default '[]',
  figures jsonb not null default '{}'
);
create index on imports (source_id, position);

-- A source's last pushed file, while it waits for a person's answer.
create table held_pushes (
  source_id uuid primary key references sources,
  content bytea not null
);
