import * as z from 'zod';
import { pageOf, pageQuery } from '../fields';
import { disclosure, hidingInput, ownCard, profile, profileInput, publicCodeParams } from '../profiles';
import type { Declarations } from './declaration';

export const profileEndpoints = {
  'GET /me/profile': { summary: 'Your profile', access: 'seeker', reply: profile },
  'PUT /me/profile': {
    summary: 'Save your profile',
    access: 'seeker',
    body: profileInput,
    reply: profile,
    whileSuspended: true,
  },
  'POST /me/profile/hide': {
    summary: 'Turn switches of your profile to show less, and change nothing else',
    access: 'seeker',
    body: hidingInput,
    reply: profile,
    whileSuspended: true,
  },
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
    summary: 'Each time that a company was given your name, and when that ended',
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
