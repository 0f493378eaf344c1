import sharp from 'sharp';
import { updateAccount } from '../../server/src/actions/accounts/updateAccount';
import { uploadFile } from './demoFiles';
import type { DemoUser, DemoUsers } from './demoUsers';

async function setLandscapeAvatar(
  user: DemoUser,
  skyColor: string,
  hillColor: string,
): Promise<void> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 40 40">
      <rect width="40" height="40" fill="${skyColor}"/>
      <circle cx="27" cy="13" r="5" fill="#fff4d2"/>
      <path d="M8 40 29 20 40 30V40Z" fill="${hillColor}" opacity="0.6"/>
      <path d="M0 29 13 16 35 40H0Z" fill="${hillColor}"/>
    </svg>`;
  const content = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const avatarId = await uploadFile(user, 'avatar.jpg', 'image/jpeg', content);
  await updateAccount(user.getContext(0), { avatarId });
}

export async function seedAvatars({ mara, diego, olena }: DemoUsers): Promise<void> {
  await setLandscapeAvatar(mara, '#f2a65a', '#772f1a');
  await setLandscapeAvatar(diego, '#8ecae6', '#2d6a4f');
  await setLandscapeAvatar(olena, '#3d4a7a', '#151b33');
}
