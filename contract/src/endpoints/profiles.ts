import * as z from 'zod';
import { pageOf, pageQuery } from '../fields';
import { disclosure, ownCard, profile, profileInput, publicCodeParams } from '../profiles';
import type { Declarations } from './declaration';

export const profileEndpoints = {
  'GET /me/profile': { summary: 'Your profile', access: 'seeker', reply: profile },
  'PUT /me/profile': { summary: 'Save your profile', access: 'seeker', body: profileInput, reply: profile },
  'PUT /me/photo': {
    summary: 'Set your photo',
    access: 'seeker',
    body: 'image',
    rate: 'uploads',
    reply: profile,
  },
  'DELETE /me/photo': { summary: 'Remove your photo', access: 'seeker', reply: profile },
  'GET /me/card': { summary: 'Your card as a verified company gets it', access: 'seeker', reply: ownCard },
  'GET /me/disclosures': {
    summary: 'Companies that were given your name',
    access: 'seeker',
    query: pageQuery,
    reply: pageOf(disclosure),
  },
  'GET /seekers/:publicCode/photo': {
    summary: 'A photo, for its owner and for whoever gets it on the card',
    access: 'party',
    params: publicCodeParams,
    query: z.object({ size: z.enum(['small']).optional() }),
    reply: 'image',
  },
} satisfies Declarations;
