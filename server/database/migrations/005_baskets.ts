// No index covers a column that a scan changes, and pages keep room, so a scan rewrites its row without touching an index.
export const basketsMigration = `
create table baskets (
  user_id uuid not null,
  id uuid not null,
  store_id uuid not null,
  status text not null check (status in ('open', 'awaiting_payment', 'paid', 'abandoned')),
  version integer not null,
  created_at timestamptz not null,
  edited_at timestamptz not null,
  lines json not null,
  edit_log text not null,
  spot_check boolean not null,
  exit json,
  primary key (user_id, id)
) with (fillfactor = 60);

create unique index baskets_live on baskets (user_id) where status in ('open', 'awaiting_payment');
`;
