create extension if not exists btree_gist;

create type shift_state as enum ('draft', 'published', 'open', 'covered');
create type coverage_state as enum ('open', 'claimed', 'approved', 'cancelled');
create type time_off_state as enum ('pending', 'approved', 'denied', 'cancelled');

alter table locations add column overtime_hours numeric not null default 40 check (overtime_hours > 0);

-- The jobs that the person can work there. With none listed, they can work any.
alter table memberships add column jobs text[] not null default '{}';

create table schedule_templates (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  name text not null,
  slots jsonb not null,
  revision integer not null default 1
);
create index on schedule_templates (location_id, name);

-- The day and times are the location's wall clock; "start" and "end" are the instants that they name.
create table shifts (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  day date not null,
  start_time text not null,
  end_time text not null,
  start timestamptz not null,
  "end" timestamptz not null,
  hours numeric not null generated always as (extract(epoch from "end" - start) / 3600) stored,
  role text not null,
  assignee_id uuid references users,
  state shift_state not null default 'draft',
  -- The slot that it was generated from, which it goes on filling however it is changed.
  origin text,
  check ("end" > start),
  check (state = 'draft' or (state = 'open') = (assignee_id is null)),
  -- Deferrable, so that a statement which moves many shifts is judged by its result.
  constraint shift_overlaps exclude using gist (assignee_id with =, tstzrange(start, "end") with &&)
    where (assignee_id is not null) deferrable
);
create index on shifts (location_id, day);
create index on shifts (assignee_id, day);

create table coverage_requests (
  id uuid primary key default gen_random_uuid(),
  shift_id uuid not null references shifts on delete cascade,
  location_id uuid not null references locations,
  requester_id uuid not null references users,
  cover_id uuid references users check (cover_id <> requester_id),
  state coverage_state not null default 'open',
  is_undecided boolean not null generated always as (state = 'open' or state = 'claimed') stored,
  is_sick_call boolean not null default false,
  -- When the managers were told that a sick call still had no taker.
  alerted_at timestamptz,
  created_at timestamptz not null,
  check ((cover_id is not null) = (state in ('claimed', 'approved')))
);
create unique index coverage_exists on coverage_requests (shift_id) where is_undecided;
create index on coverage_requests (shift_id);
create index on coverage_requests (location_id, is_undecided, created_at, id);

create table time_off_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  location_id uuid not null references locations,
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  reason text not null,
  state time_off_state not null default 'pending',
  is_undecided boolean not null generated always as (state = 'pending') stored,
  created_at timestamptz not null
);
create index on time_off_requests (user_id, "to");
create index on time_off_requests (location_id, is_undecided, created_at, id);

create table availability (
  user_id uuid primary key references users,
  unavailable jsonb not null
);

create table calendar_feeds (
  user_id uuid primary key references users,
  code_hash text not null unique,
  created_at timestamptz not null
);
