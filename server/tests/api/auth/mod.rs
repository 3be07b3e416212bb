mod apple;
mod apple_server;
mod password_change;
mod password_reset;
mod sessions;
mod sign_in;
mod sign_up;
