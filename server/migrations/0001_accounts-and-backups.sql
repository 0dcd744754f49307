create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null default now()
);

-- One mailed code for each sign-in window, which its PKCE challenge identifies.
create table mailed_codes (
  email text not null,
  code_challenge text not null,
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (email, code_challenge)
);

create table authorization_codes (
  code_hash bytea primary key,
  account_id uuid not null references accounts on delete cascade,
  redirect_uri text not null,
  code_challenge text not null,
  used boolean not null default false,
  expires_at timestamptz not null
);

-- One signed-in device.
create table sessions (
  id text primary key,
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (account_id);

create table refresh_tokens (
  token_hash bytea primary key,
  session_id text not null references sessions on delete cascade,
  -- The token that was exchanged for this one.
  parent_hash bytea
);
create index on refresh_tokens (session_id);

create table versions (
  account_id uuid not null references accounts on delete cascade,
  project_id text not null,
  id text not null,
  position bigint generated always as identity,
  name text not null,
  tree_count integer not null,
  photo_ids text[] not null,
  format_version integer not null,
  passed_over boolean not null default false,
  uploaded_at timestamptz not null default clock_timestamp(),
  bundle bytea not null,
  primary key (account_id, project_id, id)
);

create table photos (
  account_id uuid not null references accounts on delete cascade,
  id text not null,
  uploaded_at timestamptz not null default now(),
  jpeg bytea not null,
  primary key (account_id, id)
);

-- Both arrive compressed.
alter table versions alter bundle set storage external;
alter table photos alter jpeg set storage external;

-- In the shape that rate-limiter-flexible expects. `expire` is in milliseconds since 1970.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
