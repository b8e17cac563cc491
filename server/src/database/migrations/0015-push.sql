-- While a notification awaits a retry: the tokens that need no further attempt, so that their phones ring once.
alter table notifications add column push_settled_tokens text[] not null default '{}';
