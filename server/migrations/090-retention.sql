alter table members
  -- How often they used to come. Null unless they are slipping.
  add usual_visits_per_week numeric,
  -- A lost sheep whom nobody has tried since their last visit.
  add is_never_contacted boolean not null generated always as ((
    synced_status = 'lapsed' and rebooked_on is null and not do_not_contact
      and (last_contact_on is null or last_contact_on <= last_visit)
  ) is true) stored;
create index on members (location_id) where usual_visits_per_week is not null;
create index on members (location_id) where is_never_contacted;

-- A lapse is mistaken when a later export shows that the member had been coming all along.
create type lapse_ending as enum ('came_back', 'frozen', 'cancelled', 'mistaken');

alter table member_status_changes
  add lapse_ended_on date not null default 'infinity',
  add lapse_ending lapse_ending;
create index on member_status_changes (location_id, lapse_ended_on)
  include (id, member_id, absence, changed_on, lapse_ending) where to_status = 'lapsed';
create index on contact_logs (member_id, absence) include (contacted_on, outcome, user_id, is_recovery, created_at)
  where member_status = 'lapsed' and voided_at is null;

create view lapses as
select id, member_id, location_id, absence, changed_on as lapsed_on, lapse_ended_on as ended_on, lapse_ending as ending
from member_status_changes where to_status = 'lapsed';

create type billing_period as enum ('week', 'two_weeks', 'four_weeks', 'month', 'quarter', 'half_year', 'year');

-- Exports give a member's plan and dues, but not how often those are paid.
create table plans (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  name text not null,
  billing_period billing_period,
  payments_per_year integer generated always as (case billing_period
    when 'week' then 52 when 'two_weeks' then 26 when 'four_weeks' then 13 when 'month' then 12
    when 'quarter' then 4 when 'half_year' then 2 when 'year' then 1
  end) stored,
  unique (location_id, name)
);
