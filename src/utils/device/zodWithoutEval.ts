import { z } from 'zod';

// Zod tries `new Function` as its first schema is built, which the web app's content security policy forbids.
z.config({ jitless: true });
