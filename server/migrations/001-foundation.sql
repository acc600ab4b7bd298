create extension if not exists unaccent;

-- Text as search compares it: without case or accents.
create function fold(value text) returns text language plpgsql immutable parallel safe strict as $$
begin
  -- Most text is ASCII, which has no accents to look up.
  if octet_length(value) = length(value) then return lower(value); end if;
  return lower(public.unaccent('public.unaccent', normalize(value)));
end $$;

create type role as enum ('admin', 'manager', 'front_desk');
create type language as enum ('en', 'es');
create type sync_way as enum ('pull', 'upload', 'push');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  photo_url text,
  language language,
  -- The language of the device they last signed in on, for mail while they have chosen none.
  device_language language not null default 'en',
  password_hash text,
  created_at timestamptz not null,
  deactivated_at timestamptz,
  deletion_requested_at timestamptz
);

create table locations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  currency text not null default 'USD',
  first_weekday smallint not null default 1 check (first_weekday between 0 and 6),
  source_studio_id text not null default '',
  storage_limit_mb integer not null default 2048 check (storage_limit_mb > 0),
  last_synced_at timestamptz,
  sync_way sync_way,
  -- The code and values of why a pull or push is failing.
  sync_error jsonb,
  archived_at timestamptz
);

create table role_defaults (
  role role primary key check (role <> 'admin'),
  permissions text[] not null
);

insert into role_defaults values ('front_desk', array[
  'dashboard.view', 'members.view', 'contacts.log', 'goals.view', 'schedule.view', 'schedule.request',
  'chat.use', 'tasks.work', 'studio_requests.submit', 'training.view', 'inventory.view',
  'inventory.adjust', 'documents.view'
]);

insert into role_defaults select 'manager', permissions || array[
  'goals.edit', 'reports.view', 'sources.import', 'schedule.edit', 'schedule.approve', 'chat.announce',
  'boards.manage', 'studio_requests.review', 'training.manage', 'credits.award', 'inventory.manage',
  'documents.manage', 'team.manage', 'contacts.manage'
] from role_defaults;

create table memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  location_id uuid references locations,
  role role not null,
  permissions text[] not null default '{}',
  withheld text[] not null default '{}',
  created_at timestamptz not null,
  unique nulls not distinct (user_id, location_id),
  check ((role = 'admin') = (location_id is null))
);
create index on memberships (location_id);

-- The memberships in force, each with its role's defaults, plus what it grants, less what it withholds.
create view grants as
select m.user_id, m.location_id, m.role,
  array(select p from unnest(d.permissions || m.permissions) p where p <> all (m.withheld)) as permissions
from memberships m
join users u on u.id = m.user_id and u.deactivated_at is null
left join locations l on l.id = m.location_id
left join role_defaults d on d.role = m.role
where l.archived_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- Counts the refresh tokens issued. Each is derived from it, so none is stored.
  generation integer not null default 0,
  user_agent text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_token_uses (
  session_id uuid not null references sessions on delete cascade,
  generation integer not null,
  first_used_at timestamptz not null,
  primary key (session_id, generation)
);

create table reset_codes (
  code_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);

create table throttles (
  key text primary key,
  attempts integer not null,
  expires_at timestamptz not null
);

create type invite_state as enum ('pending', 'accepted', 'revoked');
create type mail_state as enum ('queued', 'sent', 'failed');

create table invites (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  role role not null,
  location_ids uuid[] not null,
  -- Null for one that the operator made on the command line.
  invited_by uuid references users,
  code_hash text unique,
  state invite_state not null default 'pending',
  mail_state mail_state not null default 'queued',
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on invites (email);

-- No foreign keys: an entry outlives whatever it names.
create table audit_log (
  id bigint generated always as identity primary key,
  location_id uuid,
  user_id uuid,
  action text not null,
  entity_type text not null,
  entity_id text not null,
  subject text,
  at timestamptz not null,
  diff jsonb not null
);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log cannot be changed' using errcode = 'insufficient_privilege';
end $$;

create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_audit_change();

-- Socket.IO's adapter passes events too large for NOTIFY through this table.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
