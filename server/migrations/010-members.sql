create type member_status as enum ('active', 'frozen', 'lapsed', 'recovered', 'cancelled');
create type contact_method as enum ('call', 'text', 'email', 'in_person');
create type contact_outcome as enum ('no_answer', 'left_message', 'interested', 'rebooked', 'declined');

alter table locations
  -- The day as of which its members' statuses were last worked out.
  add members_as_of date,
  -- The first day that its visits exports cover.
  add visits_from date,
  add has_visit_data boolean not null default false;

create function follow_up_due(
  status member_status, since date, frozen_until date, follow_up_on date, last_contact_on date
) returns date language sql immutable parallel safe
  return case status
    when 'lapsed' then greatest(follow_up_on, since)
    when 'frozen' then
      case when last_contact_on >= frozen_until - 7 and follow_up_on is not null then follow_up_on
      else least(follow_up_on, frozen_until - 7) end
    when 'active' then follow_up_on
  end;

create table members (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,

  -- What the studio's sources say. A standing of 'active' is simply a member.
  external_id text not null,
  name text not null,
  email text,
  phone text,
  plan text,
  dues numeric,
  joined_on date,
  standing member_status not null check (standing <> 'recovered'),
  frozen_until date,
  last_visit date,
  updated_at timestamptz not null,

  -- What settling makes of that. Null only between an import's insert and its settling.
  synced_status member_status check (synced_status <> 'recovered'),
  status_since date,
  -- Numbers their spells away. Follow-ups belong to one, and each counts as one recovery at most.
  absence integer not null default 0,

  -- What the team's contacts make of that.
  do_not_contact boolean not null default false,
  rebooked_on date,
  follow_up_on date,
  last_outcome contact_outcome,
  last_contact_on date,
  last_contact_by uuid references users,

  status member_status not null generated always as (
    case when rebooked_on is null then coalesce(synced_status, standing) else 'recovered' end
  ) stored,
  -- 'infinity' where none is due, so that lists can page by it.
  due_order date not null generated always as (coalesce(
    case when not do_not_contact and rebooked_on is null
      then follow_up_due(synced_status, status_since, frozen_until, follow_up_on, last_contact_on) end,
    'infinity'
  )) stored,
  search_text text not null generated always as (
    fold(name || ' ' || coalesce(email, '') || ' ' || external_id)
      || ' ' || translate(coalesce(phone, ''), ' ()-.+', '')
  ) stored
);
create index members_lists on members (location_id, status, due_order, name, id) include (synced_status);

-- Imports fill this table and the next in bulk, and members are never deleted, so neither checks a foreign key.
create table visits (
  member_id uuid not null,
  visited_on date not null,
  primary key (member_id, visited_on)
);

create table member_status_changes (
  id bigint generated always as identity,
  member_id uuid not null,
  location_id uuid not null,
  changed_on date not null,
  -- Null when the member is first seen.
  from_status member_status,
  to_status member_status not null,
  absence integer not null,
  primary key (member_id, id)
);

create table contact_logs (
  id uuid primary key default gen_random_uuid(),
  client_id text not null,
  member_id uuid not null references members,
  location_id uuid not null,
  user_id uuid not null references users,
  method contact_method not null,
  outcome contact_outcome not null,
  note text not null,
  follow_up_on date,
  created_at timestamptz not null,
  -- Orders logs that were made in the same millisecond.
  arrival bigint generated always as identity,
  contacted_on date not null,
  -- The member's synced status and absence on that day.
  member_status member_status not null,
  absence integer not null,
  is_recovery boolean not null default false,
  voided_at timestamptz,
  unique (user_id, client_id)
);
create index on contact_logs (member_id, created_at);
create index on contact_logs (location_id, contacted_on) where voided_at is null;
create index on contact_logs (location_id, contacted_on) where is_recovery;

create table daily_metrics (
  location_id uuid not null references locations,
  date date not null,
  -- Null on a day that has sales but whose members were not measured.
  active_members integer,
  frozen_members integer,
  lapsed_members integer,
  sales_amount numeric not null default 0,
  sales_count integer not null default 0,
  primary key (location_id, date)
);
