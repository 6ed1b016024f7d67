import { runServerCommand } from '../../../dev/stack/serverCommands';

const OPEN_PICKUP_WINDOW_SCRIPT = `
import os, sys, psycopg
with psycopg.connect(os.environ["DATABASE_URL"].replace("+psycopg", "")) as connection:
    connection.execute("UPDATE listings SET pickup_start = now() WHERE id = %s", sys.argv[1:])
`;

/** Writes to the test database, since the API refuses a start under 15 minutes away. */
export const openPickupWindow = (stack, listing) =>
  runServerCommand(['python', '-c', OPEN_PICKUP_WINDOW_SCRIPT, listing.id], {
    env: stack.environment,
  });

/** Locates the offer cards on screen, or the one titled `title`. */
export const getOfferCards = (page, title = '') =>
  page.getByRole('button', { name: new RegExp(`^${title}.*, Save \\d+%`) });

export const goBack = page =>
  page.getByRole('button', { name: 'Back', exact: true }).click();
