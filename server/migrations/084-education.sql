create table training_modules (
  id uuid primary key default gen_random_uuid(),
  -- Null for one that the whole company takes.
  location_id uuid references locations,
  title text not null,
  description text not null default '',
  link_url text not null default '',
  credits integer not null check (credits >= 0),
  -- Null for one that never expires.
  valid_months integer check (valid_months > 0)
);
create index on training_modules (location_id);

create type completion_state as enum ('waiting', 'confirmed', 'renewed');

create table training_completions (
  id uuid primary key default gen_random_uuid(),
  module_id uuid not null references training_modules on delete cascade,
  user_id uuid not null references users,
  state completion_state not null default 'waiting',
  -- When it was marked. The training itself may have been on an earlier day.
  completed_at timestamptz not null,
  completed_on date not null,
  approved_by uuid references users check ((approved_by is null) = (state = 'waiting')),
  -- What confirming it awarded, which is what undoing it takes back.
  credits integer not null default 0,
  -- Follows the module's, so that the day of expiry can be indexed.
  valid_months integer,
  expires_on date generated always as ((completed_on + make_interval(months => valid_months))::date) stored,
  -- The day of expiry that its people were last warned of.
  warned_for date
);
create unique index on training_completions (user_id, module_id, state) where state <> 'renewed';
create index on training_completions (module_id, user_id);
create index on training_completions (state, expires_on);

-- Each standing completion, once for every location where its person works and its module applies.
create view location_completions as
select grants.location_id, completion.*
from training_completions completion
join training_modules module on module.id = completion.module_id
join grants on grants.user_id = completion.user_id and grants.location_id is not null
where completion.state <> 'renewed' and (module.location_id is null or module.location_id = grants.location_id);

create type credit_kind as enum ('training', 'reversal', 'award', 'spend');

create table credit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  kind credit_kind not null,
  delta integer not null check (delta <> 0),
  reason text not null,
  created_by uuid not null references users,
  created_at timestamptz not null
);
create index on credit_entries (user_id, seq) include (delta);
