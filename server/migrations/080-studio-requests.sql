create type studio_request_state as enum ('new', 'approved', 'rejected', 'converted');

create table studio_requests (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  submitted_by uuid not null references users,
  title text not null,
  body text not null,
  state studio_request_state not null default 'new',
  -- Why it was rejected.
  reason text not null default '',
  decided_by uuid references users,
  decided_at timestamptz,
  created_at timestamptz not null,
  -- Lets lists page with the new ones first.
  is_new boolean not null generated always as (state = 'new') stored
);
create index on studio_requests (location_id, is_new, created_at, id);
create index on studio_requests (is_new, created_at, id);
create index on studio_requests (submitted_by);
