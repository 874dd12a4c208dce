import type { Correspondence } from '../interfaces/received';
import file from './content/correspondence.json';

export const correspondence = file as Correspondence;

export const senderById = (id: string | undefined) => correspondence.senders.find((sender) => sender.id === id);
