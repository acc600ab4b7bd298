create type task_state as enum ('todo', 'doing', 'done');
create type routine_rhythm as enum ('daily', 'weekly', 'monthly');
create type routine_taker as enum ('opener', 'closer', 'person');

create table boards (
  id uuid primary key default gen_random_uuid(),
  -- Null for the whole company's.
  location_id uuid references locations,
  name text not null,
  is_archived boolean not null default false
);
create index on boards (location_id);

create table board_columns (
  id uuid primary key default gen_random_uuid(),
  board_id uuid not null references boards,
  name text not null,
  position integer not null,
  -- The state of every card in it, if it stands for one.
  state task_state,
  unique (board_id, id)
);

create table routines (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  title text not null,
  description text not null,
  steps text[] not null,
  repeats routine_rhythm not null,
  weekdays smallint[] not null,
  day_of_month smallint not null check (day_of_month between 1 and 31),
  goes_to routine_taker not null,
  assignee_id uuid references users check (assignee_id is null or goes_to = 'person'),
  -- Its tasks have been made for every day up to this one.
  made_through date not null
);
create index on routines (location_id);

create table tasks (
  id uuid primary key default gen_random_uuid(),
  -- A card's is its board's.
  location_id uuid references locations,
  board_id uuid,
  column_id uuid,
  -- A fractional index, so that a card takes a new place without moving the others.
  rank text collate "C",
  title text not null,
  description text not null default '',
  assignee_id uuid references users,
  -- Who last chose the assignee. Null while a routine does.
  assigned_by uuid references users,
  due_date date,
  -- Lets lists page with the undated ones last.
  due_order date not null generated always as (coalesce(due_date, 'infinity')) stored,
  remind_at timestamptz,
  checklist jsonb not null default '[]',
  state task_state not null default 'todo',
  completed_on date check ((completed_on is not null) = (state = 'done')),
  source_request_id uuid references studio_requests,
  routine_id uuid references routines on delete set null,
  routine_day date,
  -- Its routine has made a later task, so it is on nobody's list.
  is_superseded boolean not null default false,
  created_by uuid references users,
  created_at timestamptz not null,
  foreign key (board_id, column_id) references board_columns (board_id, id) match full,
  check ((rank is null) = (column_id is null)),
  unique (column_id, rank) deferrable
);
create unique index studio_request_decided on tasks (source_request_id) where source_request_id is not null;
create unique index on tasks (routine_id, routine_day) where routine_id is not null;
create index on tasks (assignee_id, completed_on);
create index on tasks (assigned_by, completed_on);
create index on tasks (location_id, completed_on);
create index on tasks (due_order, created_at, id) where completed_on is null and not is_superseded;
create index on tasks (completed_on, created_at, id) where completed_on is not null;
create index on tasks (remind_at) where remind_at is not null;

create table task_comments (
  id uuid primary key default gen_random_uuid(),
  -- Keeps comments of one instant in order.
  seq bigint generated always as identity,
  task_id uuid not null references tasks on delete cascade,
  author_id uuid not null references users,
  body text not null,
  created_at timestamptz not null,
  edited_at timestamptz
);
create index on task_comments (task_id, seq);
create index on task_comments (author_id);
