import type { Habits } from '@loyalty/core/ranking/habits';
import { statement } from '../database/statement';

export interface HabitsRow {
  habits: Habits;
}

interface TasteRow {
  preferredCategories: string[];
  habits: Habits | null;
}

export const habitsOf = statement<[userId: string], HabitsRow>('select habits from shopping_habits where user_id = $1');

export const saveHabits = statement<[userId: string, habits: string]>(
  'insert into shopping_habits (user_id, habits) values ($1, $2) on conflict (user_id) do update set habits = excluded.habits'
);

export const tasteOf = statement<[userId: string], TasteRow>(`
  select preferred_categories, case when use_receipts then habits end as habits
  from users left join shopping_habits using (user_id) where user_id = $1`);

/** Shoppers' ids are random, so the lowest are a fair sample. */
export const habitsSample = statement<[size: number], HabitsRow>(
  'select habits from shopping_habits join users using (user_id) where use_receipts order by user_id limit $1'
);

export const favouriteStoreOf = statement<[userId: string], { favouriteStoreId: string | null }>(
  'select favourite_store_id from users where user_id = $1'
);
