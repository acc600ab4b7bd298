alter table notification_settings add wants_monday_mail boolean not null default true;

-- The last Monday whose mail each person was sent.
create table monday_mails (
  user_id uuid primary key references users,
  monday date not null
);
