create type goal_metric as enum ('sales_amount', 'sales_count', 'contacts', 'recoveries');

-- What a goal carries in is worked out when it is read, so that it follows late corrections.
create table goals (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  starts_on date not null check (extract(day from starts_on) = 1),
  metric goal_metric not null,
  target numeric not null check (target > 0),
  rollover boolean not null,
  constraint goal_exists unique (location_id, starts_on, metric)
);
