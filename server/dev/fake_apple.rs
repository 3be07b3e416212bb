use async_trait::async_trait;
use revoir_server::apple::{AppleCredential, AppleError, AppleIdentity, AppleIdentityProvider};

/// Accepts the identity token `dev-apple:<subject>`, so that the browser preview can sign in.
pub struct FakeApple;

#[async_trait]
impl AppleIdentityProvider for FakeApple {
    async fn verify_credential(
        &self,
        credential: &AppleCredential,
    ) -> Result<AppleIdentity, AppleError> {
        let subject = credential.identity_token.strip_prefix("dev-apple:").ok_or(
            AppleError::InvalidCredential("expected dev-apple:<subject>"),
        )?;
        Ok(AppleIdentity {
            subject: subject.to_owned(),
            refresh_token: "dev-refresh-token".to_owned(),
        })
    }

    async fn revoke_token(&self, refresh_token: &str) -> anyhow::Result<()> {
        tracing::info!("revoked Apple token {refresh_token}");
        Ok(())
    }
}
