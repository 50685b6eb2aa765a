import { db } from '@/dev/functions/dev-server';
import { clearFirestore } from '@/dev/seed/clear';

beforeEach(() => clearFirestore());

afterAll(() => db.terminate());
