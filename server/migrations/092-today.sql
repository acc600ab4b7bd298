-- A location with no row has the defaults.
create table call_settings (
  location_id uuid primary key references locations,
  calling_jobs text[] not null,
  calls_each integer not null,
  -- Null for the standard wording, which is in the sender's language.
  sms_text text,
  email_subject text,
  email_text text
);

-- The last deal at each location, so that people keep their calls when it is made again.
create table call_deals (
  location_id uuid primary key references locations,
  day date not null,
  -- The id of the shift that holds each member's call.
  holders jsonb not null
);
