import { ApiError } from '../http/errors.js';

/** Middleware that sets request.session. Without `requiredRole`, any signed-in user passes. */
export function createSessionGuard({ sessions }, requiredRole) {
  return (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && sessions.findSession(token);
    if (!session) {
      throw new ApiError(401, { code: 'signed_out', message: 'Sign in again to continue.' });
    }
    if (requiredRole && session.role !== requiredRole) {
      throw new ApiError(403, { code: 'forbidden', message: "This login can't be used here." });
    }
    if (request.headers['x-background'] !== '1') sessions.recordActivity(session.tokenHash);
    request.session = session;
    next();
  };
}

export function throwIfNotApproved({ kycState }) {
  if (kycState === 'approved') return;
  const message = 'We need to verify your identity before you can do this.';
  throw new ApiError(403, { code: 'kyc_required', message });
}

export function requireApprovedIdentity(request, _response, next) {
  throwIfNotApproved(request.session);
  next();
}
